import { account } from './account';
import { advice } from './advice';
import { auth } from './auth';
import { child } from './child';
import { classes } from './classes';
import { common } from './common';
import { diagnostic } from './diagnostic';
import { home } from './home';
import { legal } from './legal';
import { pin } from './pin';
import { plan } from './plan';
import { player } from './player';
import { printable } from './printable';
import { progress } from './progress';
import { report } from './report';
import { skills } from './skills';
import { sync } from './sync';
import { voice } from './voice';

export const ptBR = {
  common,
  home,
  child,
  classes,
  progress,
  auth,
  account,
  legal,
  sync,
  pin,
  diagnostic,
  voice,
  skills,
  report,
  advice,
  plan,
  player,
  printable,
} as const;
