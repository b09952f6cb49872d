/** The part of Overview that is the user's own: visits and contacts. */
export default function PersonalOverview({ college }) {
  return <></>;
}
