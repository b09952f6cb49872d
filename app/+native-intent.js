// Android also shows the router the link by which Google's sign-in returns.
export const redirectSystemPath = ({ path }) =>
  path.includes('/oauthredirect') ? null : path;
