DROP INDEX accounts_admin_idx;
DROP TABLE overdue_alerts, notifications;
