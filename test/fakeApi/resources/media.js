function createUploadedPhoto(fileRef) {
  return {
    url: `/photos/${fileRef}.jpg`,
    cardUrl: `/photos/${fileRef}-card.jpg`,
    blurhash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
    width: 1600,
    height: 1200,
  };
}

export const mediaResource = {
  createState: () => ({ mediaFiles: [] }),
  handlers: {
    createMedia: ({ body, state }) => {
      const fileRef = `file-${state.mediaFiles.length + 1}`;
      const [mediaKind] = body.getAll('mediaKind');
      const isPhoto = mediaKind === 'photo';
      state.mediaFiles.push({
        fileRef,
        mediaKind,
        mime: isPhoto ? 'image/jpeg' : 'application/pdf',
        sizeBytes: 240_000,
        photo: isPhoto ? createUploadedPhoto(fileRef) : null,
      });
      return state.mediaFiles.at(-1);
    },
  },
};
