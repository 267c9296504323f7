import { searchKey } from '../../../../rules/search.js';

// The street address comes before the pin, which may only mark the city.
function destinationOf({ venueName, address, city, lat, lng }) {
  const street = address || venueName;
  if (!street && lat !== null) return `${lat},${lng}`;
  const namesCity = searchKey(street).endsWith(searchKey(city));
  return [street, !namesCity && city].filter(Boolean).join(', ');
}

/** A link for each kind of device, or null for an event that names no place. */
export function directionsTo(event) {
  const to = encodeURIComponent(destinationOf(event));
  if (!to) return null;
  return {
    ios: `https://maps.apple.com/?daddr=${to}`,
    android: `geo:0,0?q=${to}`,
    web: `https://www.openstreetmap.org/directions?to=${to}`,
  };
}
