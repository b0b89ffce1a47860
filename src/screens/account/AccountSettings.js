import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AvailabilitySwitch from '../../components/AvailabilitySwitch';
import LanguageSheet from '../../components/LanguageSheet';
import Notice from '../../components/Notice';
import SettingGroup from '../../components/SettingGroup';
import SettingRow from '../../components/SettingRow';
import Switch from '../../components/Switch';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useNotificationSetting } from '../../hooks/useNotificationSetting';
import { languageNames } from '../../locales';

export default function AccountSettings({ showsAvailability }) {
  const { t, i18n } = useTranslation();
  const showError = useErrorSnackbar();
  const notificationSetting = useNotificationSetting();
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);

  return (
    <>
      <SettingGroup>
        {showsAvailability && (
          <SettingRow icon="walk" label={t('account:available')}>
            <AvailabilitySwitch label={t('account:available')} />
          </SettingRow>
        )}
        <SettingRow icon="notifications" label={t('account:notifications')}>
          <Switch
            label={t('account:notifications')}
            value={notificationSetting.isEnabled}
            disabled={notificationSetting.isSaving}
            onValueChange={(isEnabled) =>
              notificationSetting.setEnabled(isEnabled).catch(showError)
            }
          />
        </SettingRow>
        <SettingRow
          icon="language"
          label={t('account:language')}
          value={languageNames[i18n.language]}
          onPress={() => setIsLanguageSheetVisible(true)}
        />
      </SettingGroup>
      {notificationSetting.isBlocked && (
        <Notice
          variant="warning"
          icon="notifications-off"
          message={t('notifications:blocked')}
          actionLabel={t('common:openSettings')}
          onAction={() => notificationSetting.openSettings()}
        />
      )}
      <LanguageSheet
        visible={isLanguageSheetVisible}
        onClose={() => setIsLanguageSheetVisible(false)}
      />
    </>
  );
}
