import { StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import NotificationHost from '../components/notifications/NotificationHost';
import { useLocaleSync } from '../hooks/useLocaleSync';
import { useSnackbar } from '../hooks/useSnackbar';
import NavigationRoot from './NavigationRoot';
import RoleStack from './RoleStack';

const OVERDUE_FILTERS = { overdue: true };

// Pushing, unlike navigating, leaves a half-filled form or another issue intact underneath.
function pushRoute(navigation, name, params) {
  const currentRoute = navigation.getCurrentRoute();
  if (currentRoute.name !== name || !shallow(currentRoute.params, params)) {
    navigation.dispatch(StackActions.push(name, params));
  }
}

/** The screens of `role`, and the routes that an area link or a notification opens. */
export default function SignedInNavigator({ role, linkedQrToken, onLinkHandled }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useLocaleSync();

  useEffect(() => {
    if (!isReady || !linkedQrToken) {
      return;
    }
    if (role === 'user') {
      pushRoute(navigation, 'NewIssue', { qrToken: linkedQrToken });
    } else {
      showSnackbar(t('common:areaLinkIsForUsers'), { variant: 'info' });
    }
    onLinkHandled();
  }, [isReady, linkedQrToken, navigation, onLinkHandled, role, showSnackbar, t]);

  // A notification without `issueId` is a summary of overdue issues.
  const openNotification = useCallback(
    ({ issueId }) => {
      if (issueId) {
        pushRoute(navigation, 'IssueDetail', { issueId });
      } else if (role === 'admin') {
        const title = t('admin:filters.name.overdue');
        pushRoute(navigation, 'FilteredIssues', { title, requestFilters: OVERDUE_FILTERS });
      } else {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Tasks' }));
      }
    },
    [navigation, role, t],
  );

  return (
    <>
      <NavigationRoot ref={navigation} onReady={() => setIsReady(true)}>
        <RoleStack role={role} />
      </NavigationRoot>
      {isReady && <NotificationHost onOpen={openNotification} />}
    </>
  );
}
