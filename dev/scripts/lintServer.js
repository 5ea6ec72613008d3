/** Runs go vet and golangci-lint, which includes gofmt. */
import { runGo, runGoTool } from './goTools';

runGo('vet', './...');
runGoTool('golangci-lint', 'run', '--timeout', '20m');
