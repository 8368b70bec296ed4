# The build context is the repository root: docker build -f server/Dockerfile .
FROM node:20-bookworm-slim AS build
WORKDIR /app/server
COPY packages/food-core ../packages/food-core
COPY server/package.json server/package-lock.json server/.npmrc ./
RUN npm ci
COPY server ./
RUN npm run build && npm prune --omit=dev

FROM node:20-bookworm-slim
ENV NODE_ENV=production
WORKDIR /app/server
COPY --from=build /app /app
COPY catalog ../catalog
USER node
EXPOSE 3000
CMD ["node", "--enable-source-maps", "dist/main.js"]
