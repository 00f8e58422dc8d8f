export const attachments = {
  title: 'Photos and PDFs',
  add: 'Add photo',
  adding: 'Adding photo…',
  camera: 'Take a photo',
  gallery: 'Choose from gallery',
  pdf: 'Choose a PDF',
  numberedPdf: 'PDF {{number}} of {{total}}',
  pdfTitle: 'A PDF document',
  openPdf: 'Open PDF',
  removePdf: 'Remove PDF',
  pdfNotOpened: 'The PDF could not be opened.',
  noPdfReader: 'This phone has no app that opens PDFs.',
  notPdf: 'That file is not a PDF. For a picture, use Choose from gallery.',
  pdfTooLarge:
    'That PDF is larger than 2 MB. Attach a photo of the bill instead.',
  shutter: 'Take photo',
  numbered: 'Photo {{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  remove: 'Remove photo',
  cameraDenied:
    'Gallabahi is not allowed to use the camera. Allow it in Settings, or choose a photo from the gallery.',
  cameraFailed:
    'The camera did not work. Go back and try again, or choose a photo from the gallery.',
  unreadable:
    'A picture could not be read, so it was left out. Try another one.',
  addFailed:
    'The photo was not added. Check that the phone has free space, then try again.',
  stayOnPhone: 'Photos stay on this phone. They are not synced or backed up.',
  untilSignIn: 'Photos stay on this phone until you sign in.',
  upload: {
    pending: 'Waiting to upload',
    uploaded: 'Uploaded',
    failed: 'Upload failed',
  },
  uploadFailed:
    'A photo could not be uploaded. It is safe on this phone, and will be tried again.',
  absent: {
    elsewhere: 'On another phone',
    elsewhereHelp: 'The phone that took this photo has not uploaded it.',
    unfetched: 'Not downloaded',
    unfetchedHelp: 'Connect to the internet to see this photo.',
  },
};
