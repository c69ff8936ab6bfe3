// Nothing is laid out under Jest. The window is tall enough for a list to draw a whole page of rows.
const listWindow = () => ({ x: 0, y: 0, width: 390, height: 4000 });

module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: listWindow,
  measureFirstChildLayout: listWindow,
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
};
