import type { ApplicationConfig } from '@angular/core';

export const cookPorts: ApplicationConfig['providers'] = [];
