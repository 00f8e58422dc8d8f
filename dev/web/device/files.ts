import { captureRef } from 'react-native-view-shot';
import type {
  Files,
  PdfPrinter,
  ShareableFile,
  Snapshots,
} from '../../../src/services/files';
import { failIfStorageIsFull } from './controls';

export async function fetchBlob(
  uri: string,
  init?: RequestInit,
): Promise<Blob> {
  const response = await fetch(uri, init);
  if (!response.ok) throw new Error(await response.text());
  return response.blob();
}

function shareable(name: string, mime: string, bytes: BlobPart): ShareableFile {
  const uri = URL.createObjectURL(new Blob([bytes], { type: mime }));
  return { uri, name, mime };
}

const photoFolder = (): Promise<Cache> => caches.open('photos');

export const files: Files = {
  async write({ name, mime, content, encoding }) {
    failIfStorageIsFull();
    return shareable(
      name,
      mime,
      encoding === 'utf8'
        ? content
        : Uint8Array.from(atob(content), byte => byte.charCodeAt(0)),
    );
  },
  async keepPhoto(name, fromUri) {
    failIfStorageIsFull();
    const photo = new Response(await fetchBlob(fromUri));
    await (await photoFolder()).put(`/${name}`, photo);
  },
  async findPhoto(name) {
    const photo = await (await photoFolder()).match(`/${name}`);
    return photo && URL.createObjectURL(await photo.blob());
  },
  async removePhoto(name) {
    await (await photoFolder()).delete(`/${name}`);
  },
};

export const pdf: PdfPrinter = {
  async print(job) {
    const request = { method: 'POST', body: JSON.stringify(job) };
    const printed = await fetchBlob('/stand-ins/pdf', request);
    return shareable(job.name, 'application/pdf', printed);
  },
};

export const snapshots: Snapshots = {
  async capture(view, name) {
    const dataUri = await captureRef(view, { result: 'data-uri' });
    return shareable(name, 'image/png', await fetchBlob(dataUri));
  },
};
