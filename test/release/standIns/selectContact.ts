export default function createSelectContact() {
  return {
    SelectContact: {
      openContactSelection: async () => ({
        name: 'सुरेश Kumar',
        phones: [{ type: 'Mobile', number: '098765 43210' }],
        emails: [],
      }),
    },
  };
}
