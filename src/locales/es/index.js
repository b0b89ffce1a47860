import account from './account.json';
import admin from './admin.json';
import common from './common.json';
import drafts from './drafts.json';
import errors from './errors.json';
import issue from './issue.json';
import media from './media.json';
import notifications from './notifications.json';
import setup from './setup.json';
import staff from './staff.json';
import user from './user.json';

export default {
  account,
  admin,
  common,
  drafts,
  errors,
  issue,
  media,
  notifications,
  setup,
  staff,
  user,
};
