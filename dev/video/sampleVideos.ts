export type SampleVideo = {
  id: string;
  title: string;
  description: string;
  durationSeconds: number;
  videoPath: string;
  /** The French track. */
  captionPath?: string;
};

/** The sample site answers this path with status 429. */
export const RATE_LIMITED_PATH = "/rate-limited.vtt";

export const SAMPLE_VIDEOS = {
  captioned: {
    id: "1",
    title: "Le marché du dimanche",
    description: "Has French captions, and imports as a lesson.",
    durationSeconds: 60,
    videoPath: "/market.mp4",
    captionPath: "/market.fr.vtt",
  },
  uncaptioned: {
    id: "2",
    title: "La place au soleil",
    description: "Has no captions.",
    durationSeconds: 5,
    videoPath: "/square.mp4",
  },
  refused: {
    id: "3",
    title: "Retour au marché",
    description: "The site refuses to send its captions. Attach the caption file to import it.",
    durationSeconds: 60,
    videoPath: "/market.mp4",
    captionPath: RATE_LIMITED_PATH,
  },
} satisfies Record<string, SampleVideo>;

export function getSampleVideoUrl(siteUrl: string, video: SampleVideo): string {
  return `${siteUrl}/w/${video.id}`;
}
