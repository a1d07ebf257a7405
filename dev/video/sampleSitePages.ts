import { getSampleVideoUrl, SAMPLE_VIDEOS, type SampleVideo } from "./sampleVideos";

function renderPage(title: string, body: string): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>${title}</title>
  <style>
    :root { font: 16px/1.5 system-ui, sans-serif; }
    main { max-width: 640px; margin: auto; padding: 20px; }
    video { width: 100%; border-radius: 14px; }
    h2, p { margin: 4px 0; }
    section { margin: 24px 0; }
  </style>
  <main><h1>${title}</h1>${body}</main>
</html>`;
}

export function renderIndexPage(origin: string): string {
  const sections = Object.values(SAMPLE_VIDEOS).map((video) => {
    const url = getSampleVideoUrl(origin, video);
    return `<section>
      <h2 lang="fr">${video.title}</h2>
      <p>${video.description}</p>
      <a href="${url}">${url}</a>
    </section>`;
  });
  return renderPage(
    "Sample videos",
    `<p>Paste a link into Import in Verbena, or add it with the browser extension.</p>
    ${sections.join("")}
    <a href="${SAMPLE_VIDEOS.captioned.captionPath}" download>Download the caption file</a>`,
  );
}

export function renderWatchPage(video: SampleVideo): string {
  return renderPage(
    video.title,
    `<video src="${video.videoPath}" controls></video>
    <p>${video.description}</p>
    <a href="/">All sample videos</a>`,
  );
}
