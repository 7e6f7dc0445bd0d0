export const trainingCollections = {};
