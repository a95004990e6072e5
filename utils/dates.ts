import { lightFormat } from 'date-fns/lightFormat';

/** A day as Brazilians write it, in the device's time zone. */
export function formatDay(moment: string | Date): string {
  return lightFormat(moment, 'dd/MM/yyyy');
}
