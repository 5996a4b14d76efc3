async function insertImageCopy(svg) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  const { width, height } = getComputedStyle(svg);
  Object.assign(image.style, { width, height });
  await image.decode();
  svg.before(image);
}

/** See captureView.js. In a browser, view-shot draws with html2canvas, and `view` is modified. */
export async function captureView(view) {
  const { captureRef, releaseCapture } = await import("react-native-view-shot");
  // html2canvas clones the whole document and copies every computed style of each SVG element,
  // which takes seconds. It is given one image for each drawing instead.
  await Promise.all([...view.querySelectorAll("svg")].map(insertImageCopy));
  for (const svg of document.querySelectorAll("svg")) svg.dataset.html2canvasIgnore = "";
  const uri = await captureRef(view, { format: "png", result: "data-uri" });
  return { uri, releaseFile: () => releaseCapture(uri) };
}
