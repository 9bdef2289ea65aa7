import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import type { PickedDocument } from '../../platform/document-picker';
import { useServices } from '../../platform/services-context';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';

function useStartImport(): (files: PickedDocument[]) => void {
  const { gpxImporter } = useAccountRuntime().records;
  const navigation = useNavigation();
  return useCallback(
    (files) => {
      if (files.length === 0) return;
      void gpxImporter.importFiles(files);
      navigation.navigate('GpxImport');
    },
    [gpxImporter, navigation],
  );
}

/** Returns a function that opens the file picker and imports the selection. */
export function usePickGpxFiles(): () => void {
  const { documentPicker } = useServices();
  const { showError } = useOverlays();
  const startImport = useStartImport();
  return () => void documentPicker.pickDocuments().then(startImport, showError);
}

/** Imports each file that another app opens with this one. Mount it once, in a signed-in screen. */
export function useOpenedGpxFiles(): void {
  const { documentPicker } = useServices();
  const startImport = useStartImport();
  useEffect(
    () => documentPicker.subscribeToOpenedDocuments((file) => startImport([file])),
    [documentPicker, startImport],
  );
}
