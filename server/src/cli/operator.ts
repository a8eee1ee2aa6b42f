import { email } from '@kvadrat/core/accounts';
import { Command } from 'commander';

import { InputError } from '#platform';

import { addOperator } from '../features/accounts';
import { dataCommand, runOnData, type DataFlags } from './on-data';

const addCommand = dataCommand('add')
  .description('give an address access to the back office')
  .argument('<email>')
  .action(async (typed: string, flags: DataFlags) => {
    const { data: address } = email.safeParse(typed);
    if (!address) throw new InputError(`"${typed}" is not an e-mail address.`);
    await runOnData(flags, addOperator, address);
    console.log(`${address} is an operator.`);
  });

export const operatorCommand = new Command('operator')
  .description('manage operators')
  .addCommand(addCommand);
