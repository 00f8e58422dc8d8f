export default function createLocalize() {
  return {
    RNLocalize: {
      getNumberFormatSettings: () => ({
        decimalSeparator: '.',
        groupingSeparator: ',',
      }),
    },
  };
}
