/** See captureView.js. In a browser, view-shot draws with html2canvas, which is loaded on demand. */
export async function captureView(view) {
  const { captureRef, releaseCapture } = await import("react-native-view-shot");
  // html2canvas clones the whole document and copies every computed style of each SVG element.
  for (const svg of document.querySelectorAll("svg")) {
    svg.toggleAttribute("data-html2canvas-ignore", !view.contains(svg));
  }
  const uri = await captureRef(view, { format: "png", result: "data-uri" });
  return { uri, releaseFile: () => releaseCapture(uri) };
}
