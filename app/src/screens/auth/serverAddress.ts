import { z } from 'zod';

const ADDRESS =
  /^(https?:\/\/)?((?:[a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(?::\d{1,5})?)(?:[/?#]\S*)?$/;

/** A server's origin, from its bare name or from any link to it. */
export const serverAddress = z
  .string()
  .trim()
  .toLowerCase()
  .regex(ADDRESS, 'Enter an address like vanbook.example.com.')
  .transform(typed =>
    typed.replace(ADDRESS, (_, scheme = 'https://', host) => scheme + host),
  );
