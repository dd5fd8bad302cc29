/* global document, Image, navigator, setInterval, window */

// Runs in the page before the app. The camera becomes a canvas that `showPictures` draws on.
const canvas = document.createElement('canvas');
canvas.width = 960;
canvas.height = 720;
const MARGIN = 30;
const FRAME_INTERVAL_MS = 100;
let images = [];

function drawFrame() {
  const context = canvas.getContext('2d');
  context.fillStyle = images.length > 0 ? '#fff' : '#39474a';
  context.fillRect(0, 0, canvas.width, canvas.height);
  const rowHeight = canvas.height / images.length;
  images.forEach((image, index) => {
    const scale = Math.min(
      1,
      (canvas.width - 2 * MARGIN) / image.width,
      (rowHeight - 2 * MARGIN) / image.height,
    );
    const [width, height] = [image.width * scale, image.height * scale];
    const left = Math.round((canvas.width - width) / 2);
    const top = Math.round(rowHeight * index + (rowHeight - height) / 2);
    context.drawImage(image, left, top, width, height);
  });
}

window.showPictures = async (dataUrls) => {
  const nextImages = dataUrls.map((src) => Object.assign(new Image(), { src }));
  await Promise.all(nextImages.map((image) => image.decode()));
  images = nextImages;
  drawFrame();
};

if (navigator.mediaDevices) {
  navigator.mediaDevices.getUserMedia = async () => {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state !== 'granted') throw new window.DOMException('Permission denied', 'NotAllowedError');
    drawFrame();
    return canvas.captureStream();
  };
  // A canvas stream emits a frame only when the canvas is drawn on.
  setInterval(drawFrame, FRAME_INTERVAL_MS);
}
