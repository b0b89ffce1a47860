import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A device without a vibration motor rejects, which must not fail the action that succeeded.
function ignoreFailure(feedback) {
  feedback.catch(() => {});
}

export const haptics = {
  notifySuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  notifyError: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
  notifySelection: () => ignoreFailure(selectionAsync()),
};
