export { PhotoButton, PhotoGallery } from './photo-gallery';
