require('@babel/register')(require('./babelOptions'));
