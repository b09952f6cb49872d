/** Only a browser has a title for each page. */
export default function PageTitle() {
  return null;
}
