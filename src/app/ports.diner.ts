import type { ApplicationConfig } from '@angular/core';

export const dinerPorts: ApplicationConfig['providers'] = [];
