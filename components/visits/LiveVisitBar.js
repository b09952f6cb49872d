export default function LiveVisitBar() {
  return null;
}
