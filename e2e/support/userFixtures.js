import { test as baseTest } from './fixtures';
import { WITHOUT_BANNERS } from './userSteps';

export const test = baseTest.extend({
  area: async ({ hospital }, provide) => provide(await hospital.addArea()),
  reporter: async ({ hospital }, provide) => provide(await hospital.addUser()),
  assignee: async ({ hospital }, provide) => provide(await hospital.addStaff()),

  /** `openAreaLink(options)` starts the app of `reporter` with the link of `area`. */
  openAreaLink: ({ openPhone, reporter, area }, provide) =>
    provide((options) =>
      openPhone(reporter, { url: `/area/${area.qrToken}`, ...WITHOUT_BANNERS, ...options }),
    ),
});

export { expect } from './fixtures';
