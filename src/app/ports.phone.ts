import type { ApplicationConfig } from '@angular/core';

export const phonePorts: ApplicationConfig['providers'] = [];
