export function createFakeSharing() {
  return {
    shareText: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
  };
}
