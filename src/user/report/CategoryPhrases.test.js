import { CATEGORIES, LOCALES } from '../../api/contract';
import { createReportSchema } from '../../api/formSchemas';
import { resources } from '../../locales';

const descriptionSchema = createReportSchema((key) => key).shape.description;

describe.each(LOCALES)('%s', (language) => {
  test.each(CATEGORIES)('every %s phrase is a valid description', (category) => {
    const phrases = Object.values(resources[language].user.phrases[category]);

    expect(phrases).not.toHaveLength(0);
    expect(phrases.filter(({ text }) => !descriptionSchema.safeParse(text).success)).toEqual([]);
  });
});
