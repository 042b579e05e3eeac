/** A template's prompts as they are read: a built-in one's in the app's language. */
export const promptsOf = ({ isBuiltIn, prompts }, t) =>
  isBuiltIn ? prompts.map((key) => t(`template.prompts.${key}`)) : prompts;
