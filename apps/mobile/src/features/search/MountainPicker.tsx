import type { Mountain } from '@hiking/domain/catalog';
import { useDeferredValue, useState } from 'react';
import { MountainResults } from './MountainResults';
import { SearchField } from './SearchField';

/** A search field and its results, for a scrolling parent. */
export function MountainPicker({
  label,
  onSelect,
}: {
  label: string;
  onSelect: (mountain: Mountain) => void;
}) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  return (
    <>
      <SearchField label={label} value={text} onChange={setText} />
      <MountainResults query={query} onSelect={onSelect} onClearQuery={() => setText('')} />
    </>
  );
}
