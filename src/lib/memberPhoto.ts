/** The file's ID is in the path so that a changed photo is not read from the image cache. */
export function getMemberPhotoPath(member: { id: string; photoFileId: string | null }): string | null {
  return member.photoFileId && `/users/${member.id}/photo?version=${member.photoFileId}`;
}
