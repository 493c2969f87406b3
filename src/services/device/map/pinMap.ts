import type { ReactNode } from 'react';

export interface MapPin {
  id: string;
  label: string;
  lat: number;
  lon: number;
  content: ReactNode;
}

export interface PinMapProps {
  pins: MapPin[];
  onSelect: (pinId: string) => void;
}
