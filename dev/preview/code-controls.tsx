import { SAMPLE_SCANS } from '../fakes/codes/sample-scans';
import type { FakePorts } from '../fakes/create-fake-ports';

/** Converts any image that the browser can show to the PNG that the fake photo library holds. */
async function convertToPng(file: File): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(file);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}

export function CodeControls({ ports }: { ports: FakePorts }) {
  const { camera, photoLibrary, linkOpener } = ports;
  const samples = Object.entries(SAMPLE_SCANS);
  const sampleInView = samples.find(([, code]) => code === camera.codeInView.getValue());

  async function addOwnPhoto(file: File | undefined) {
    if (file !== undefined) {
      const pngBytes = await convertToPng(file);
      photoLibrary.addPhoto({ name: file.name, readPng: () => pngBytes });
    }
  }

  return (
    <fieldset>
      <legend>Scanner</legend>
      <label>
        In front of the camera
        <select
          value={sampleInView?.[0] ?? 'nothing'}
          onChange={({ target }) =>
            camera.codeInView.setValue(samples.find(([name]) => name === target.value)?.[1] ?? null)
          }
        >
          <option>nothing</option>
          {samples.map(([name]) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        Photo to pick
        <select
          value={photoLibrary.selectedName}
          onChange={({ target }) => Object.assign(photoLibrary, { selectedName: target.value })}
        >
          {photoLibrary.photos.map(({ name }) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        Add your own photo
        <input
          type="file"
          accept="image/*"
          onChange={({ target }) => addOwnPhoto(target.files?.[0])}
        />
      </label>
      {linkOpener.openedUris.length > 0 && <p>Opened: {linkOpener.openedUris.at(-1)}</p>}
    </fieldset>
  );
}
