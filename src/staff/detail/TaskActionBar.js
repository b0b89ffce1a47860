import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import { useNextAction } from '../useNextAction';

/** An update can be written offline, so only the action that changes the status is ever blocked. */
export default function TaskActionBar({ issue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextAction = useNextAction(issue);
  const blockMessage = nextAction?.block?.message;

  if (!issue.allowedActions.includes('note')) {
    return null;
  }
  return (
    <ActionBar hint={blockMessage}>
      <Button
        variant="outlined"
        label={t('issue:action.note')}
        onPress={() => navigation.navigate('AddUpdate', { issueId: issue.id, action: 'note' })}
      />
      {nextAction && (
        <Button
          label={nextAction.label}
          accessibilityHint={blockMessage}
          loading={nextAction.isPending}
          disabled={Boolean(blockMessage)}
          onPress={nextAction.runAction}
        />
      )}
    </ActionBar>
  );
}
