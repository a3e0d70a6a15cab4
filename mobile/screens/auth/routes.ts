export type AuthParams = {
  Welcome: undefined;
  SignInEmail: undefined;
  /** `code` comes from the link in the sign-in mail. */
  SignInCode: { code?: string } | undefined;
  ProfileSetup: undefined;
};
