export { FileThumbnail } from './components/FileThumbnail';
export { FileUploadSheet } from './components/FileUploadSheet';
export { PageList, type PageSize } from './components/PageList';
export { describeFile, FILE_ERROR_MESSAGES } from './fileTexts';
export { useFileSharing } from './hooks/useFileSharing';
export { FileViewerScreen, openFile } from './screens/FileViewerScreen';
