import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Leaf from 'lucide-react-native/icons/leaf';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOpenTab } from '../../../navigation/use-open-tab';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Column, IconButton, ListRow, ModalSheet, SwitchRow } from '../../../ui';
import { FollowOptions } from '../../follow/FollowOptions';
import { SAVING_FIX_INTERVAL_SEC } from '../recorder/battery-saver';

export function HikeOptionsButton() {
  const { t } = useTranslation('recording');
  const { batterySaver } = useAccountRuntime().hike;
  const { isEnabled: isBatterySaving } = useStore(batterySaver.store);
  const [isOpen, setIsOpen] = useState(false);
  const openTab = useOpenTab();
  const closeSheet = () => setIsOpen(false);

  function findTrail() {
    closeSheet();
    openTab('Map');
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('options')}
        variant="floating"
        size="large"
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet isOpen={isOpen} title={t('options')} onClose={closeSheet}>
        <Column>
          <FollowOptions onSelect={closeSheet} />
          <ListRow icon={Search} title={t('actions.findTrail')} onPress={findTrail} />
          <SwitchRow
            icon={Leaf}
            title={t('batterySaver.title')}
            subtitle={t('batterySaver.description', { seconds: SAVING_FIX_INTERVAL_SEC })}
            value={isBatterySaving}
            onChange={(isEnabled) => batterySaver.setEnabled(isEnabled)}
          />
        </Column>
      </ModalSheet>
    </>
  );
}
