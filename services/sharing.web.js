// The download reads this URL asynchronously, so the next download revokes it.
let downloadUrl = "";

function downloadFile(file) {
  URL.revokeObjectURL(downloadUrl);
  downloadUrl = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href: downloadUrl, download: file.name }).click();
}

export const sharing = {
  /** Shares the blob or data `uri` through Web Share, or downloads it where that is refused. */
  async shareFile({ uri, fileName, mimeType }) {
    const response = await fetch(uri);
    const file = new File([await response.blob()], fileName, { type: mimeType });
    if (!navigator.canShare?.({ files: [file] })) {
      downloadFile(file);
      return;
    }
    try {
      await navigator.share({ files: [file] });
    } catch (error) {
      // AbortError means that the user closed the sheet.
      if (error.name !== "AbortError") downloadFile(file);
    }
  },
};
