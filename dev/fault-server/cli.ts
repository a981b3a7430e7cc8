import { startFaultServer } from '.';

const DEFAULT_PORT = 3001;

void startFaultServer({ port: Number(process.env.PORT ?? DEFAULT_PORT) }).then(({ url }) => {
  console.log(`Fault server:  ${url}/v1/catalog`);
  console.log(`Set a fault:   curl -X POST '${url}/faults?type=truncatedBody&pathPattern=.pdf&count=2'`);
  console.log(`Clear faults:  curl -X DELETE ${url}/faults`);
});
