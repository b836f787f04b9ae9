export interface PhotoTable {
  id: string;
  ownerId: string;
  /** Set for a chat photo, which only its owner and this person may fetch. */
  sharedWith: string | null;
  createdAt: Date;
}

export interface PhotoTables {
  photos: PhotoTable;
}
