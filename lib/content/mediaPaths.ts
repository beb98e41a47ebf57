export function isVideoPath(mediaPath: string): boolean {
  return mediaPath.endsWith('.mp4');
}

export function getPosterPath(videoPath: string): string {
  return videoPath.replace(/\.mp4$/, '-poster.webp');
}
