import './viewer.css';

import type {
  ViewerCommand,
  ViewerPoint,
} from '../../src/components/hazardMaps/viewerMessages';
import { subscribeToCommands } from '../bridge';
import { decodeBase64 } from '../embeddedFiles';
import type { DocumentPage } from './documentPage';
import { openImage } from './openImage';
import { Viewer } from './Viewer';

let chunks: BlobPart[] = [];
let pages: DocumentPage[] = [];
let viewer: Viewer | undefined;

async function openDocument(fileType: 'pdf' | 'image') {
  const file = new Blob(chunks);
  chunks = [];
  if (fileType === 'pdf') {
    // Evaluated on demand: images still open in a web view too old for pdf.js.
    const { openPdf } = await import('./openPdf');
    pages = await openPdf(file);
  } else {
    pages = await openImage(file);
  }
  showPage(0);
}

function showPage(pageIndex: number) {
  viewer?.dispose();
  viewer = new Viewer(pages, pageIndex);
}

function handleFling(velocity: ViewerPoint) {
  const targetIndex = viewer?.findSwipeTarget(velocity) ?? null;
  if (targetIndex === null) {
    viewer?.fling(velocity);
  } else {
    showPage(targetIndex);
  }
}

window.addEventListener('resize', () => {
  // A hidden web view has no size to fit the page into.
  if (window.innerWidth > 0 && window.innerHeight > 0) {
    viewer?.resize();
  }
});

subscribeToCommands<ViewerCommand>(command => {
  switch (command.type) {
    case 'appendChunk':
      chunks.push(decodeBase64(command.base64));
      return;
    case 'clearChunks':
      chunks = [];
      return;
    case 'open':
      return openDocument(command.fileType);
    case 'setBackground':
      document.body.style.background = command.color;
      return;
    case 'pan':
      return viewer?.pan(command.offset);
    case 'fling':
      return handleFling(command.velocity);
    case 'zoom':
      return viewer?.zoom(command.factor, command.focus);
    case 'toggleZoom':
      return viewer?.toggleZoom(command.focus);
    case 'showPage':
      return showPage(command.pageIndex);
  }
});
