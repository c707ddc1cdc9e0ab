import { getTileKey } from '../../src/services/cameras/tileGrid';
import type { Camera } from '../../src/types/api';
import { createTile } from './fixtures';

/** Answers `GET /cameras` as the server does, with ETags. */
export class FakeCameraServer {
  responses: { tileKey: string; status: number }[] = [];

  constructor(public cameras: Camera[] = []) {}

  handleRequest = (request: Request) => {
    const tileKey = new URL(request.url).searchParams.get('tile') ?? '';
    const cameras = this.cameras.filter((camera) => getTileKey(camera) === tileKey);
    const tile = createTile(tileKey, cameras);
    const headers = { ETag: `"${tile.version}"` };
    const status = request.headers.get('If-None-Match') === headers.ETag ? 304 : 200;
    this.responses.push({ tileKey, status });
    return new Response(status === 200 ? JSON.stringify(tile) : null, { status, headers });
  };
}
