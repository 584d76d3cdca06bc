export function createFakePermissions(initialStatuses) {
  const permissions = {
    statuses: {
      camera: 'granted',
      microphone: 'granted',
      photos: 'granted',
      ...initialStatuses,
    },
    /** What the user answers to the next system prompt. */
    promptAnswer: 'granted',
    getStatus: async name => permissions.statuses[name],
    async requestAccess(name) {
      if (permissions.statuses[name] === 'notRequested') {
        permissions.statuses[name] = permissions.promptAnswer;
      }
      return permissions.statuses[name];
    },
    openSettings: jest.fn(async () => {}),
  };
  return permissions;
}
