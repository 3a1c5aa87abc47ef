/** Names repeat across states, so a city is always shown with its own. */
export function cityLabel(city: {name: string; state: string}): string {
  return `${city.name}/${city.state}`;
}
