export function getCollectionKey(collectionName: string): string {
  return `tallymark/${collectionName}`;
}

export function getRecoveryKey(collectionName: string, index: number): string {
  return `tallymark/recovery/${collectionName}/${index}`;
}
