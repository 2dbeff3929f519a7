/** Stands in for every Lucide icon, whose SVG elements are a quarter of what a screen renders. */
export default function IconStub() {
  return null;
}
