module.exports = {
  wardwell: {
    input: './server/openapi.yaml',
    output: {
      client: 'zod',
      target: './src/api/generated/schemas.js',
      fileExtension: '.js',
      override: {
        zod: { generateEachHttpStatus: true, dateTimeOptions: { offset: true } },
      },
    },
  },
};
