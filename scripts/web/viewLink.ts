/** The parameters of `/?lat=&lon=…`, in degrees; `fov` is vertical and `time` is ISO. */
export interface ViewLink {
  lat: number;
  lon: number;
  heading?: number;
  pitch?: number;
  fov?: number;
  time?: string;
}

export const MATTERHORN_FROM_GORNERGRAT = {
  lat: 45.9835,
  lon: 7.7845,
  heading: 268,
  time: '2026-10-12T07:50:00Z',
} satisfies ViewLink;

export function viewPath(view: ViewLink): string {
  const pairs = Object.entries(view).map(([name, value]) => [
    name,
    String(value),
  ]);
  return `/?${new URLSearchParams(pairs)}`;
}
