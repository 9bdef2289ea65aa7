export { CachedPhoto } from './CachedPhoto';
export { PhotoViewer } from './PhotoViewer';
export { usePhotoChooser } from './use-photo-chooser';
