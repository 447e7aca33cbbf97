export default { en: {}, ne: {} };
