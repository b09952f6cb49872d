// The policy as users read it. Keep it in step with docs/privacy.md.

const STYLE = `
  :root { color-scheme: light dark; }
  body { font: 1.0625rem/1.5 system-ui, sans-serif; max-width: 38rem; margin: auto; padding: 1.25rem; overflow-wrap: break-word; }
  h1 { line-height: 1.2; }
  h2 { font-size: 1.2rem; margin: 2rem 0 0; }
  ul { padding-left: 1.25rem; }
  li { margin: 0.5rem 0; }`;

const contactLine = (email) =>
  email
    ? `Write to whoever runs this server at <a href="mailto:${email}">${email}</a>.`
    : 'Ask the person or school that gave you this app’s address: they run this server.';

/** `contact` has passed the setting's check as an email address, so it holds no markup. */
export const privacyPolicy = (contact) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy policy · College Visit Tracker</title>
<style>${STYLE}</style>
<main>
<h1>Privacy policy</h1>
<p>College Visit Tracker is for high-school students and their parents. It has no ads, and does not track you or sell your data.</p>

<h2>What is collected, and why</h2>
<ul>
<li><strong>Your account:</strong> your name, whether you are a student or a parent, and your email or your Apple or Google account’s id, to sign you in. Your password is kept only as a hash. No email is ever sent.</li>
<li><strong>What you add:</strong> your list, visits, notes, photos, ratings, questions, answers, contacts and About me, to show them on each of your devices.</li>
<li><strong>Your use of the free plan,</strong> such as the profiles that you opened today, to apply its limits.</li>
</ul>
<p>Your location stays on your device. Photos lose their location before they are stored.</p>

<h2>Who can read it</h2>
<ul>
<li><strong>A parent whom you approve</strong> reads your list, visits, notes, photos, ratings and weights, until either of you ends the link. They never read what you mark “Only me”, your own questions, your reflection answers or your contacts, and read About me only if you share it. You see their name and email.</li>
<li><strong>Whoever runs this server,</strong> and any hosting company that they use, can read what it stores. It is not end-to-end encrypted.</li>
<li><strong>Apple or Google</strong> learns that you use this app if you sign in through them, and which area you look at on a phone’s map. Google’s card reader works on your phone and sends no picture or text, but may report its own usage, with your phone’s model and an identifier, to Google.</li>
</ul>

<h2>How long it is kept</h2>
<p>Until you delete it. Signing out erases your records from that device, after asking about any that have not been uploaded.</p>

<h2>Your choices</h2>
<ul>
<li><strong>Settings → Export everything</strong> gives you a copy.</li>
<li><strong>Settings → Delete account</strong> removes your account from the server at once. It keeps only a fingerprint of the account’s random id, to tell your other devices. Earlier backups, and the logs of some databases, hold your account until they are deleted or overwritten.</li>
<li>To withdraw Sign in with Apple yourself, open your Apple Account’s settings, choose Sign in with Apple, and remove this app.</li>
<li>Camera, photos, location and notifications are optional, and can be turned off in your device’s settings.</li>
</ul>

<h2>Questions</h2>
<p>${contactLine(contact)}</p>
</main>
</html>`;
