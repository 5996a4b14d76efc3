/** iOS and Android detach an inactive tab's views, so no wrapper is required. */
export default function TabScene({ children }) {
  return children;
}
